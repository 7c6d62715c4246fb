import { useState, type ReactElement } from 'react';
import { ConfirmationActions } from '@/components/ui/confirmation';
import { Sheet, SheetBody, SheetHeader } from '@/components/ui/sheet';
import { RADIUS } from '@/constants/layout';
import { FONT_FAMILY } from '@/constants/typography';
import type { DateTimePickerProps } from '@/context/app-services';
import { useTheme } from '@/context/theme-context';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, maximumDate, onPick, onDismiss } = props;
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet label={title} onClose={onDismiss}>
      <SheetHeader title={title} />
      <SheetBody>
        <input
          type={mode}
          aria-label={title}
          value={value}
          min={minimumDate ?? undefined}
          max={maximumDate}
          style={{
            padding: 14,
            font: `16px ${FONT_FAMILY.regular}`,
            colorScheme: scheme,
            color: colors.foreground,
            background: colors.card,
            border: `1px solid ${colors.inputBorder}`,
            borderRadius: RADIUS.input,
          }}
          onChange={(event) => setValue(event.target.value)}
        />
      </SheetBody>
      <ConfirmationActions
        confirmLabel="Done"
        isConfirmDisabled={value === ''}
        onConfirm={() => onPick(value)}
        onCancel={onDismiss}
      />
    </Sheet>
  );
}
