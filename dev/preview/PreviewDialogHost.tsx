import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useStore } from 'zustand';

import { FakeSystemDialog } from '~dev/fakes/FakeSystemDialog';
import type { PreviewDialog } from '~dev/preview/previewDialog';

export function PreviewDialogHost({
  dialog,
}: {
  dialog: PreviewDialog;
}): ReactElement | null {
  const { openDialog } = useStore(dialog.store);
  if (!openDialog) return null;

  const { close, message, ...labels } = openDialog;
  return (
    <FakeSystemDialog
      {...labels}
      onConfirm={() => close(true)}
      onCancel={() => close(false)}
    >
      <Text>{message}</Text>
    </FakeSystemDialog>
  );
}
