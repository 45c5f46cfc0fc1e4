import { readImportItems } from '@tableside/core/imports';
import { useMutation } from '@tanstack/react-query';
import { useErrorHandler, useServices, useWorkspace } from '../../hooks/index.ts';
import { useImportStore, type BestiaryTarget } from './importRequest.tsx';

interface FileImport {
  /** True while the picker is open or its files are read. A phone rejects a second picker. */
  isReading: boolean;
  /** Opens the file picker, and then the review of the chosen files. */
  importFiles: () => void;
}

export function useFileImport(bestiary?: BestiaryTarget): FileImport {
  const { documentPicker } = useServices();
  const { campaign, system } = useWorkspace();
  const store = useImportStore();
  const handleError = useErrorHandler();

  const { isPending, mutate } = useMutation({
    async mutationFn() {
      const files = await documentPicker.pickDocuments({ allowsMultiple: true });
      if (files.length === 0) return;
      const items = await readImportItems(files, campaign);
      store.setState({ request: { items, bestiary: bestiary ?? { systemId: system } } });
    },
    onError: (error) => handleError(error),
  });

  return { isReading: isPending, importFiles: () => mutate() };
}
