import { Choice } from './controls';

const PERMISSIONS = ['unasked', 'granted', 'denied'] as const;
const ANSWERS = ['granted', 'denied'] as const;

interface Permission {
  permission: (typeof PERMISSIONS)[number];
  answer: (typeof ANSWERS)[number];
}

interface PermissionChoicesProps {
  value: Permission;
  onChange(changes: Partial<Permission>): void;
}

export function PermissionChoices({ value, onChange }: PermissionChoicesProps) {
  return (
    <>
      <Choice
        label="Permission"
        options={PERMISSIONS}
        value={value.permission}
        onChange={permission => onChange({ permission })}
      />
      {value.permission === 'unasked' && (
        <Choice
          label="When asked"
          options={ANSWERS}
          value={value.answer}
          onChange={answer => onChange({ answer })}
        />
      )}
    </>
  );
}
