import { encodeUpload, type UploadImage } from '@tableside/core/chat';
import { PersonalDevice } from '@tableside/ui/personalDevice';
import type { PersonalDeviceProps } from '@tableside/ui/playerView';
import { commonStyles } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useServices } from '../../hooks/index.ts';
import { usePhotoPicker } from '../session/messages/usePhotoPicker.ts';

export function AppPersonalDevice(props: PersonalDeviceProps): ReactNode {
  const { imageCodec } = useServices();
  const pickPhoto = usePhotoPicker();

  async function pickImage(): Promise<UploadImage | null> {
    const uri = await pickPhoto();
    if (uri === null) return null;
    const image = await imageCodec.decode(uri);
    try {
      return await encodeUpload(image, (size, quality) => image.encode(size, 'jpeg', quality));
    } finally {
      image.release();
    }
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={commonStyles.fill}>
      <PersonalDevice {...props} pickImage={pickImage} />
    </KeyboardAvoidingView>
  );
}
