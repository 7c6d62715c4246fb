import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Sheet, SheetBody, SheetFooter, SheetHeader } from '@/components/ui/sheet';
import { AdaptiveRow } from '@/components/ui/stack';
import { toggleItem } from '@/lib/collections/arrays';
import { EMPTY_EGG_FILTER, type EggFilter } from '@/lib/eggs/egg-filter';
import { COLOURS, DEFECTS, SHAPES, TEXTURES } from '@/lib/eggs/egg-options';
import { capitalizeText, formatCount } from '@/lib/text/text-format';
import { EggIllustration } from './egg-illustration';

interface FilterGroupProps<Value> {
  label: string;
  options: readonly Value[];
  values: Value[];
  renderLeading?(option: Value): ReactElement;
  onChange(values: Value[]): void;
}

function FilterGroup<Value extends string>(props: FilterGroupProps<Value>): ReactElement {
  const { label, options, values, renderLeading, onChange } = props;
  return (
    <Field label={label}>
      <ChipGroup role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={capitalizeText(option)}
            leading={renderLeading?.(option)}
            isSelected={values.includes(option)}
            onPress={() => onChange(toggleItem(values, option))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

interface EggFilterSheetProps {
  filter: EggFilter;
  matchCount: number;
  onChange(filter: EggFilter): void;
  onClose(): void;
}

export function EggFilterSheet({
  filter,
  matchCount,
  onChange,
  onClose,
}: EggFilterSheetProps): ReactElement {
  const updateFilter = (changes: Partial<EggFilter>): void => onChange({ ...filter, ...changes });
  return (
    <Sheet label="Filter eggs" onClose={onClose}>
      <SheetHeader title="Filter eggs" onClose={onClose} />
      <SheetBody>
        <FilterGroup
          label="Colour"
          options={COLOURS}
          values={filter.colours}
          renderLeading={(colour) => <EggIllustration egg={{ colour }} width={15} />}
          onChange={(colours) => updateFilter({ colours })}
        />
        <FilterGroup
          label="Shape"
          options={SHAPES}
          values={filter.shapes}
          onChange={(shapes) => updateFilter({ shapes })}
        />
        <FilterGroup
          label="Texture"
          options={TEXTURES}
          values={filter.textures}
          onChange={(textures) => updateFilter({ textures })}
        />
        <FilterGroup
          label="Defects"
          options={DEFECTS}
          values={filter.defects}
          onChange={(defects) => updateFilter({ defects })}
        />
        <Field label="Thickness">
          <ChipGroup>
            <Chip
              role="checkbox"
              label="Thickness measured"
              isSelected={filter.requiresThickness}
              onPress={() => updateFilter({ requiresThickness: !filter.requiresThickness })}
            />
          </ChipGroup>
        </Field>
      </SheetBody>
      <SheetFooter>
        <AdaptiveRow>
          <Button
            label="Clear"
            variant="secondary"
            share={1}
            onPress={() => onChange(EMPTY_EGG_FILTER)}
          />
          <Button label={`Show ${formatCount(matchCount, 'egg')}`} share={2} onPress={onClose} />
        </AdaptiveRow>
      </SheetFooter>
    </Sheet>
  );
}
