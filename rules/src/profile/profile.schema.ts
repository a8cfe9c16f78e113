import { z } from 'zod';
import { instantSchema } from '../time/time.schema';

export const SKIN_TYPES = [1, 2, 3, 4, 5, 6] as const;
export const SHADES = [1, 2, 3, 4, 5] as const;
/** 60 stands for 50+. */
export const SPFS = [0, 15, 30, 50, 60] as const;
export const VIT_D_GOAL_IU = { min: 100, max: 10_000, default: 1000 } as const;
export const REAPPLY_MIN = { min: 30, max: 120, default: 120 } as const;

export const skinTypeSchema = z.literal(SKIN_TYPES);
export const shadeSchema = z.literal(SHADES);
export const spfSchema = z.literal(SPFS);

export const profileSchema = z.object({
  skinType: skinTypeSchema,
  goalShade: shadeSchema,
  defaultSpf: spfSchema,
  vitDGoalIu: z.int().min(VIT_D_GOAL_IU.min).max(VIT_D_GOAL_IU.max),
  reapplyMin: z.int().min(REAPPLY_MIN.min).max(REAPPLY_MIN.max),
  unitsTemp: z.enum(['C', 'F']),
  disclaimerAcceptedAt: instantSchema,
  alerts: z.object({
    window: z.boolean(),
    turn: z.boolean(),
    reapply: z.boolean(),
    highUv: z.boolean(),
    water: z.boolean(),
  }),
});

export type SkinType = z.infer<typeof skinTypeSchema>;
export type Shade = z.infer<typeof shadeSchema>;
export type Spf = z.infer<typeof spfSchema>;
export type Profile = z.infer<typeof profileSchema>;
