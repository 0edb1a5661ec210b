import { z } from 'zod';
import { defineSetting } from '../../../shared/storage';
import { ANGLE_UNITS, MAX_TOKEN_COUNT } from './tokens';

export const CALCULATOR_MODES = ['standard', 'scientific'] as const;

const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?(e[+-]\d+)?$/);
export const resultSchema = z.object({ value: decimalSchema, errorBound: decimalSchema });
export const tokensSchema = z.array(z.union([z.string(), resultSchema])).max(MAX_TOKEN_COUNT);

export const modeSetting = defineSetting('calculator.mode', z.enum(CALCULATOR_MODES), 'standard');

export const angleUnitSetting = defineSetting(
  'calculator.angleUnit',
  z.enum(ANGLE_UNITS),
  'degrees',
);

export const draftSetting = defineSetting(
  'calculator.draft',
  z.object({ tokens: tokensSchema, isSubmitted: z.boolean() }),
  { tokens: [], isSubmitted: false },
);
