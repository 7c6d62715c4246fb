import type { Egg } from './egg';
import type { Colour, Defect, Shape, Texture } from './egg-options';

/** An egg matches when it has any selected value of each group. An empty group matches all eggs. */
export interface EggFilter {
  colours: Colour[];
  shapes: Shape[];
  textures: Texture[];
  defects: Defect[];
  requiresThickness: boolean;
}

export const EMPTY_EGG_FILTER: EggFilter = {
  colours: [],
  shapes: [],
  textures: [],
  defects: [],
  requiresThickness: false,
};

export function listFilterCriteria(filter: EggFilter): string[] {
  const values = [...filter.colours, ...filter.shapes, ...filter.textures, ...filter.defects];
  return filter.requiresThickness ? [...values, 'thickness measured'] : values;
}

function matchesGroup(selectedValues: string[], value: string | null): boolean {
  return selectedValues.length === 0 || (value !== null && selectedValues.includes(value));
}

export function filterEggs(eggs: Egg[], filter: EggFilter): Egg[] {
  if (listFilterCriteria(filter).length === 0) return eggs;
  return eggs.filter(
    (egg) =>
      matchesGroup(filter.colours, egg.colour) &&
      matchesGroup(filter.shapes, egg.shape) &&
      matchesGroup(filter.textures, egg.texture) &&
      (filter.defects.length === 0 || filter.defects.some((name) => egg.defects.includes(name))) &&
      (!filter.requiresThickness || egg.thicknessMm !== null),
  );
}
