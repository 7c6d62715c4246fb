import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { TextField } from '@/components/ui/text-field';
import { useTheme } from '@/context/theme-context';
import { MAX_COLOUR_NOTE_LENGTH, type EggAppearance } from '@/lib/eggs/egg';
import type { EggFormValues } from '@/lib/eggs/egg-form-schema';
import { COLOURS, SHAPES, TEXTURES } from '@/lib/eggs/egg-options';
import { capitalizeText } from '@/lib/text/text-format';
import { EggIllustration } from './egg-illustration';
import { OptionGrid, OptionTile, useColumnCount } from './option-grid';

interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** Returns the props of each option of a single-choice field. Pressing the selection clears it. */
function useSingleChoice(name: keyof EggAppearance): (option: string) => OptionProps {
  const { value, onChange } = useController<EggFormValues>({ name }).field;
  return (option) => ({
    label: capitalizeText(option),
    isSelected: option === value,
    onPress: () => onChange(option === value ? null : option),
  });
}

export function ColourField(): ReactElement {
  const getOptionProps = useSingleChoice('colour');
  const columnCount = useColumnCount(56, 6);
  const [colour, colourNote] = useWatch<EggFormValues>({ name: ['colour', 'colourNote'] });
  const [isNoteRequested, setIsNoteRequested] = useState(Boolean(colourNote));
  const isNoteVisible = isNoteRequested || colour === 'other' || Boolean(colourNote);
  return (
    <>
      <Field label="Colour">
        <OptionGrid label="Colour">
          {COLOURS.map((option) => (
            <OptionTile key={option} columnCount={columnCount} {...getOptionProps(option)}>
              <EggIllustration egg={{ colour: option }} width={30} />
            </OptionTile>
          ))}
          {!isNoteVisible && (
            <OptionTile
              label="Add note"
              columnCount={columnCount}
              onPress={() => setIsNoteRequested(true)}
            >
              <Icon name="create-outline" size={22} color="mutedForeground" />
            </OptionTile>
          )}
        </OptionGrid>
      </Field>
      {isNoteVisible && (
        <TextField<EggFormValues>
          name="colourNote"
          label="Colour note"
          autoFocus={isNoteRequested && !colourNote}
          placeholder="Optional"
          characterLimit={MAX_COLOUR_NOTE_LENGTH}
        />
      )}
    </>
  );
}

export function ShapeField(): ReactElement {
  const { colors } = useTheme();
  const getOptionProps = useSingleChoice('shape');
  const columnCount = useColumnCount(57, 5);
  return (
    <Field label="Shape">
      <OptionGrid label="Shape">
        {SHAPES.map((shape) => {
          const optionProps = getOptionProps(shape);
          const outlineColor = optionProps.isSelected ? colors.primary : colors.mutedForeground;
          return (
            <OptionTile key={shape} columnCount={columnCount} {...optionProps}>
              <EggIllustration egg={{ shape }} width={30} outlineColor={outlineColor} />
            </OptionTile>
          );
        })}
      </OptionGrid>
    </Field>
  );
}

export function TextureField(): ReactElement {
  const getOptionProps = useSingleChoice('texture');
  return (
    <Field label="Texture">
      <ChipGroup role="group" aria-label="Texture">
        {TEXTURES.map((texture) => (
          <Chip key={texture} role="radio" {...getOptionProps(texture)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
