/** The coastline has no more detail than this zoom shows. A map enlarges these tiles beyond it. */
export const MAX_ZOOM = 10;
export const SHORE_LAYER = 'shore';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}
