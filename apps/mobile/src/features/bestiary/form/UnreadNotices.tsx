import { formatCount } from '@tableside/core/text';
import { FormField, Notice, Text } from '@tableside/ui/primitives';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

/** What a scan, a paste or an import could not read. */
export interface UnreadParts {
  unreadFields?: readonly string[];
  unreadText?: readonly string[];
}

/** Lists the paths of the inputs that edit `value`: one for each ability score, for example. */
function listInputPaths(path: string, value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [path];
  if (Array.isArray(value)) return [`${path}.root`];
  return Object.keys(value).map((key) => `${path}.${key}`);
}

/** Marks the inputs of `unreadFields` until they are edited, and quotes `unreadText`. */
export function UnreadNotices({ unreadFields = [], unreadText = [] }: UnreadParts): ReactNode {
  const { getValues, setError } = useFormContext();
  const markUnreadInputs = useEffectEvent(() => {
    const paths = unreadFields.map((field) => `statblock.${field}`);
    for (const inputPath of paths.flatMap((path) => listInputPaths(path, getValues(path)))) {
      setError(inputPath, { message: 'Not read' });
    }
  });
  useEffect(() => markUnreadInputs(), []);

  return (
    <>
      {unreadFields.length > 0 && (
        <Notice
          level="warning"
          message={`${formatCount(unreadFields.length, 'field')} could not be read. Check the marked values before you save.`}
        />
      )}
      {unreadText.length > 0 && (
        <FormField label="Text that fitted no field" hint="Copy what you need. It is not saved.">
          <Text selectable>{unreadText.join('\n')}</Text>
        </FormField>
      )}
    </>
  );
}
