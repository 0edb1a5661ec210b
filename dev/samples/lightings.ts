import type { Scene } from './renderScene';

type SceneLighting = Pick<Scene, 'lightColor' | 'getIllumination' | 'noiseLevel'>;

const { hypot, tanh } = Math;

/** Light falls off with the distance from a lamp above the upper left of the photo. */
function computeFalloff(x: number, y: number, strength: number): number {
  return 1 / (1 + strength * ((x - 0.3) ** 2 + (y - 0.2) ** 2));
}

/** The round shadow of a hand and phone over the lower right of the photo. */
function computeShadow(x: number, y: number, depth: number, penumbraWidth: number): number {
  return 1 - (depth * (1 + tanh((0.55 - hypot(x - 0.9, y - 0.85)) / penumbraWidth))) / 2;
}

export const LIGHTINGS = {
  daylight: {
    lightColor: [236, 235, 232],
    getIllumination: (x, y) => computeFalloff(x, y, 0.2),
    noiseLevel: 4,
  },
  warmLamp: {
    lightColor: [244, 220, 174],
    getIllumination: (x, y) => computeFalloff(x, y, 0.45),
    noiseLevel: 4,
  },
  /** Light with much ultraviolet, in which the paper's optical brighteners glow violet. */
  ultraviolet: {
    lightColor: [150, 146, 216],
    getIllumination: (x, y) => computeFalloff(x, y, 0.45),
    noiseLevel: 4,
  },
  softShadow: {
    lightColor: [232, 228, 220],
    getIllumination: (x, y) => computeFalloff(x, y, 0.2) * computeShadow(x, y, 0.45, 0.12),
    noiseLevel: 4,
  },
  hardShadow: {
    lightColor: [238, 230, 214],
    getIllumination: (x, y) => computeFalloff(x, y, 0.2) * computeShadow(x, y, 0.55, 0.006),
    noiseLevel: 4,
  },
  dim: {
    lightColor: [128, 104, 72],
    getIllumination: (x, y) => computeFalloff(x, y, 1.8),
    noiseLevel: 8,
  },
} satisfies Record<string, SceneLighting>;
