import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../device/views';

const FIT_WIDTH = 0;

export function NativePdfViewer({ file, label, onError }: PdfViewerProps): ReactElement {
  return (
    <View accessibilityLabel={label} style={styles.fill}>
      <Pdf source={{ uri: file.uri }} fitPolicy={FIT_WIDTH} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
