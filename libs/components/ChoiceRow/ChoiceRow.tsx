import { useState } from 'react';
import { Group } from '../Group/Group';
import { OptionRow } from '../OptionRow/OptionRow';
import { Row, type RowProps } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

type Look = Pick<RowProps, 'title' | 'icon' | 'color' | 'testID'>;

interface ChoiceRowProps<Key> extends Look {
  options: (Look & Pick<RowProps, 'value' | 'subtitle'> & { key: Key })[];
  selected: Key;
  onChange(key: Key): void;
  /** Shown under the options. */
  hint?: string;
}

/** A row that shows the chosen option, and offers the others in a sheet. */
export function ChoiceRow<Key extends string | number>({
  options,
  selected,
  onChange,
  hint,
  ...row
}: ChoiceRowProps<Key>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        {...row}
        value={options.find(({ key }) => key === selected)?.title}
        onPress={() => setOpen(true)}
      />
      <Sheet title={row.title} visible={open} onClose={() => setOpen(false)}>
        <Group footer={hint}>
          {options.map(({ key, ...option }) => (
            <OptionRow
              key={key}
              {...option}
              checked={key === selected}
              onPress={() => {
                setOpen(false);
                onChange(key);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
