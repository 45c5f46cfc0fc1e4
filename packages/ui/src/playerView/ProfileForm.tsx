import {
  DEFAULT_DISPLAY_PROFILE,
  MAX_DEVICE_NAME_LENGTH,
  type DeviceProfile,
} from '@tableside/core/pairing';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Column,
  commonStyles,
  Icon,
  IconBadge,
  ListRow,
  Row,
  Text,
  TextField,
} from '../primitives/index.ts';

interface ProfileFormProps {
  /** The name from an earlier attempt, or an empty string. */
  initialName: string;
  onSubmit: (profile: DeviceProfile) => void;
}

/** Asks whether this device is a player's or the table display, and for a player's name. */
export function ProfileForm({ initialName, onSubmit }: ProfileFormProps): ReactNode {
  const [isPlayer, setIsPlayer] = useState(initialName !== '');
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const displayName = name.trim();

  function submitName(): void {
    setHasSubmitted(true);
    if (displayName !== '') onSubmit({ kind: 'player', displayName });
  }

  if (!isPlayer) {
    return (
      <Column>
        <Text variant="controlSmall" color="textMuted">
          How will this screen be used?
        </Text>
        <ListRow
          title="I’m a player"
          subtitle="Follow the game on my own screen"
          leading={<IconBadge icon={Smartphone} color="accent" />}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => setIsPlayer(true)}
        />
        <ListRow
          title="This is the table display"
          subtitle="A TV or monitor that everyone can see"
          leading={<IconBadge icon={Tv} color="accent" />}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => onSubmit(DEFAULT_DISPLAY_PROFILE)}
        />
      </Column>
    );
  }

  return (
    <Column gap={12}>
      <TextField
        autoFocus
        label="Your name"
        hint="What should the GM call you?"
        autoCapitalize="words"
        enterKeyHint="go"
        maxLength={MAX_DEVICE_NAME_LENGTH}
        value={name}
        error={hasSubmitted && displayName === '' ? 'Enter a name' : undefined}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Row>
        <Button label="Back" onPress={() => setIsPlayer(false)} />
        <Button
          label="Join table"
          variant="primary"
          style={commonStyles.fill}
          onPress={submitName}
        />
      </Row>
    </Column>
  );
}
