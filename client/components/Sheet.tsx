import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useHardwareBack } from "@/hooks/useHardwareBack";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
}

// Screen readers use the Close button, so the library's own labelled parts are replaced.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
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

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.page, borderColor: colors.border },
      ]}
    />
  );
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, "isOpen">): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  useHardwareBack(onClose);

  useEffect(() => {
    isMounted.current = true;
    const modal = modalRef.current;
    modal?.present();
    return () => {
      isMounted.current = false;
      // The close that follows an unmount is cancelled when the keyboard hides, which would leave
      // the sheet mounted off screen. `dismiss` forces it to finish.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // Unmounting dismisses the modal too, which is not the user closing it.
      onDismiss={() => isMounted.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="x" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: "none",
  },
  content: { gap: SPACING.lg, padding: SPACING.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingLeft: SPACING.xs },
  title: { flex: 1 },
});
