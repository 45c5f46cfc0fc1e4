import { useServices } from '../../../hooks/index.ts';

/** The returned function resolves to a photo's URI, or to null if the user cancels. */
export function usePhotoPicker(): () => Promise<string | null> {
  const { imagePicker } = useServices();

  return async () => {
    const result = await imagePicker.pickImage('library');
    return result.status === 'picked' ? result.uri : null;
  };
}
