import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '@/i18n/use-locale';
import { colors, radii, sizes } from '@/theme';
import { IconButton } from './IconButton';
import { InSheet } from './in-sheet';
import { TapShield } from './tap-shield';
import { Heading } from './Text';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Handle(): ReactElement {
  return <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />;
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** Open for as long as it is rendered. The Modal gives it Android's back button, Escape and a focus trap. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The sheet is as tall as what scrolls in it, so that leaves room for the footer, which lies over it.
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = sizes.gutter + (footer ? footerHeight : insets.bottom);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        {/* A browser would scroll the sheet's container to reach the focus while it is still sliding in. */}
        <View className="flex-1 web:[&>*]:!overflow-clip">
          <BottomSheet
            enablePanDownToClose
            enableContentPanningGesture={false}
            onClose={onClose}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backdropComponent={Backdrop}
            backgroundComponent={null}
            handleComponent={Handle}
            keyboardBlurBehavior="restore"
            topInset={insets.top}
            maxDynamicContentSize={height * 0.88}
            style={{
              marginHorizontal: Math.max(0, (width - sizes.column) / 2),
              backgroundColor: colors.page,
              borderTopLeftRadius: radii.banner,
              borderTopRightRadius: radii.banner,
            }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-gap px-gutter" style={{ paddingBottom }}>
                <View className="flex-row items-center">
                  <Heading className="flex-1">{title}</Heading>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} className="-me-3" />
                </View>
                <InSheet value>{children}</InSheet>
              </View>
            </BottomSheetScrollView>
            {footer && (
              <View
                className="gap-2 border-t border-line bg-page px-gutter pt-gap"
                style={{ marginTop: -footerHeight, paddingBottom: insets.bottom + sizes.gutter }}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              >
                {footer}
              </View>
            )}
          </BottomSheet>
        </View>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
