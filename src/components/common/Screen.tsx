import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Band } from './Band';
import { Column } from './Column';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useScrollProps, type ScrollingScreenProps } from './useScrollProps';

export function Screen({
  hasBand = false,
  onRefresh,
  children,
  ...frameProps
}: ScreenFrameProps & ScrollingScreenProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  const scrollViewRef = useFocusedInputScroll();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps} ref={scrollViewRef} tabIndex={0}>
        {hasBand && <Band />}
        <Column gap="md">{children}</Column>
      </ScrollView>
    </ScreenFrame>
  );
}
