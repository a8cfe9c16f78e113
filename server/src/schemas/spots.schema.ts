import { coordinatesQuerySchema, queryNumber } from './common.schema';

export const spotsQuerySchema = coordinatesQuerySchema.extend({
  radiusKm: queryNumber(0.1, 100).default(30),
});
