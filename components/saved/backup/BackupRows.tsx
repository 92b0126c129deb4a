import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Banner, Row, Well } from '@/components/ui';
import { iconSize, space } from '@/constants/metrics';

import { ImportSheet } from './ImportSheet';
import { useBackup } from './useBackup';

const WORKING = { chevron: false, trailing: <ActivityIndicator aria-hidden size={iconSize.sm} /> };

export function BackupRows() {
  const { busy, problem, chosen, lastImport, exportFile, chooseFile, closePreview, restore } =
    useBackup();
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(`${problem.message} ${problem.detail}`);
  }, [problem]);
  return (
    <>
      <Row
        leading={<Well glyph="tray-arrow-up" />}
        title="Export backup"
        detail="Everything, in one file to keep."
        onPress={() => busy ?? exportFile()}
        {...(busy === 'export' && WORKING)}
      />
      <Row
        leading={<Well glyph="tray-arrow-down" />}
        title="Import backup"
        detail="You see what is inside first."
        onPress={() => busy ?? chooseFile()}
        {...(busy === 'choose' && WORKING)}
      />
      {lastImport && (
        <Row
          leading={<Well glyph="undo-variant" />}
          title="Take back the import"
          detail="Possible until you close Wildmark."
          chevron={false}
          onPress={lastImport.undo}
        />
      )}
      {problem && <Banner icon="alert-circle" tone="danger" {...problem} style={styles.problem} />}
      {chosen && (
        <ImportSheet
          open={chosen.previewing}
          backup={chosen.backup}
          busy={busy === 'merge' || busy === 'replace' ? busy : undefined}
          onRestore={(way) => restore(chosen.backup, way)}
          onClose={closePreview}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { marginVertical: space.sm },
});
