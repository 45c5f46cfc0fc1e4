import {
  parseHostAddress,
  type HostPreference,
  type InterfaceKind,
  type LanAddress,
} from '@tableside/core/pairing';
import { updateTableSession } from '@tableside/core/tableSession';
import { Sheet } from '@tableside/ui/layout';
import { Column, Icon, ListRow, type ListRowProps } from '@tableside/ui/primitives';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { TextPromptSheet } from '../../../components/TextPromptSheet.tsx';
import { useAppCore, useCommand } from '../../../hooks/index.ts';

const INTERFACE_LABELS: Record<InterfaceKind, string> = {
  hotspot: 'Hotspot',
  physical: 'Wi-Fi or Ethernet',
  unknown: 'Other network',
  virtual: 'Virtual adapter',
  vpn: 'VPN',
  cellular: 'Mobile data',
};

const hostSchema = z
  .string()
  .transform((text) => parseHostAddress(text)?.host ?? '')
  .refine((host) => host !== '', 'Enter an address such as 192.168.1.20');

function OptionRow(props: ListRowProps): ReactNode {
  return <ListRow trailing={props.isSelected && <Icon icon={Check} color="accent" />} {...props} />;
}

interface AddressSheetProps {
  addresses: readonly LanAddress[];
  preference: HostPreference | null;
  onClose: () => void;
}

export function AddressSheet({ addresses, preference, onClose }: AddressSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const saveTableSession = useCommand(updateTableSession);
  const [isTyping, setIsTyping] = useState(false);
  const typedHost = preference?.isTyped ? preference.host : undefined;

  if (isTyping) {
    return (
      <TextPromptSheet
        title="Type an address"
        fieldProps={{
          label: 'This device’s address',
          autoCapitalize: 'none',
          autoCorrect: false,
          inputMode: 'url',
        }}
        initialText={typedHost ?? ''}
        schema={hostSchema}
        onSubmit={(host) =>
          runCommand(updateTableSession, { hostPreference: { host, isTyped: true } })
        }
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title="Address" subtitle="Pick the network that your players are on" onClose={onClose}>
      <Column gap={6}>
        <OptionRow
          title="Automatic"
          subtitle="Prefers a hotspot, Wi-Fi or Ethernet"
          isSelected={preference === null}
          onPress={() => saveTableSession({ hostPreference: null }, onClose)}
        />
        {addresses.map(({ address, interfaceName, kind }) => (
          <OptionRow
            key={`${interfaceName} ${address}`}
            title={address}
            subtitle={`${INTERFACE_LABELS[kind]} · ${interfaceName}`}
            isSelected={typedHost === undefined && preference?.host === address}
            onPress={() =>
              saveTableSession({ hostPreference: { host: address, isTyped: false } }, onClose)
            }
          />
        ))}
        <OptionRow
          title="Type an address"
          subtitle={typedHost}
          isSelected={typedHost !== undefined}
          onPress={() => setIsTyping(true)}
        />
      </Column>
    </Sheet>
  );
}
