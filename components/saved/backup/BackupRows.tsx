import { ActivityIndicator } from 'react-native';

import { Button, Row, Sheet, Text, useTheme, Well } from '@/components/ui';
import { NAMED_HUES } from '@/lib/palette';

import { ImportSheet } from './ImportSheet';
import { useBackup } from './useBackup';

export function BackupRows() {
  const { colours } = useTheme();
  const { busy, sheet, lastImport, exportFile, chooseFile, closeSheet, restore } = useBackup();
  const { open, backup, problem } = sheet;
  const working = {
    chevron: false,
    trailing: <ActivityIndicator aria-hidden color={colours.accent} />,
  };
  return (
    <>
      <Row
        leading={<Well glyph="tray-arrow-up" colour={NAMED_HUES.Blue} />}
        title="Export backup"
        detail="Everything, in one file."
        onPress={() => busy ?? exportFile()}
        {...(busy === 'export' && working)}
      />
      <Row
        leading={<Well glyph="tray-arrow-down" colour={NAMED_HUES.Teal} />}
        title="Import backup"
        detail="You see what is inside first."
        onPress={() => busy ?? chooseFile()}
        {...(busy === 'choose' && working)}
      />
      {lastImport && (
        <Row
          leading={<Well glyph="undo-variant" />}
          title="Take back the import"
          detail="Until you close Wildmark."
          chevron={false}
          onPress={lastImport.undo}
        />
      )}
      {backup && (
        <ImportSheet
          open={open}
          backup={backup}
          busy={busy === 'merge' || busy === 'replace' ? busy : undefined}
          onRestore={(way) => restore(backup, way)}
          onClose={closeSheet}
        />
      )}
      {problem && (
        <Sheet
          open={open}
          leading={(size) => <Well size={size} glyph="file-alert" colour={colours.danger} />}
          detail={problem.fileName}
          title={problem.title}
          footer={<Button kind="tinted" label="OK" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <Text role="alert">{problem.detail}</Text>
        </Sheet>
      )}
    </>
  );
}
