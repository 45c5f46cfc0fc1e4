import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_PORT,
  formatHostAddress,
  parseHostAddress,
  parseSessionCode,
} from '@tableside/core/pairing';
import type { JoinRequest } from '@tableside/core/sessionClient';
import { FormTextField } from '@tableside/ui/forms';
import { INVALID_CODE_MESSAGE } from '@tableside/ui/playerView';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../components/FormSheet.tsx';

export type TableAddress = Omit<JoinRequest, 'profile'>;

type TypedFields = Record<keyof TableAddress, string>;

function createTableAddressSchema(defaultPort: number): z.ZodType<TableAddress, TypedFields> {
  return z.object({
    address: z
      .string()
      .transform((text) => parseHostAddress(text, defaultPort))
      .pipe(
        z.object(
          { host: z.string(), port: z.number() },
          `Enter an address such as 192.168.1.20:${defaultPort}`,
        ),
      ),
    sessionCode: z.string().transform(parseSessionCode).pipe(z.string(INVALID_CODE_MESSAGE)),
  });
}

interface TypedAddressSheetProps {
  initialTable: TableAddress | null;
  /** Applies if the typed address has no port. */
  defaultPort?: number;
  onSubmit: (table: TableAddress) => void;
  onClose: () => void;
}

export function TypedAddressSheet({
  initialTable,
  defaultPort = DEFAULT_PORT,
  onSubmit,
  onClose,
}: TypedAddressSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(createTableAddressSchema(defaultPort)),
    defaultValues: {
      address: initialTable ? formatHostAddress(initialTable.address) : '',
      sessionCode: initialTable?.sessionCode ?? '',
    },
  });

  return (
    <FormSheet
      title="Type the address"
      subtitle="Address and code are beside the QR code"
      form={form}
      submitLabel="Continue"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        name="address"
        label="Address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        name="sessionCode"
        label="Code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
