import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from '@/components/ui/sheetParts';
import { PAGE_MARGIN, spacing } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = {
  title: string;
  description?: string;
  /** Defaults to "Cancel". */
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
};

/**
 * Opens on mount and slides away on unmount. It never calls dismiss(), which disables a modal that is not
 * presented. `children` render in a portal at the root, outside the screen's own contexts.
 */
export function ChoiceSheet({ title, description, closeLabel, onClose, children }: Props) {
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // onDismiss also fires after the unmount animation, when the parent may already show another sheet.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top + spacing.lg}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
        </View>
        {children}
        <Button
          label={closeLabel ?? strings.cancel}
          variant="secondary"
          onPress={onClose}
          style={styles.close}
        />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  close: { marginTop: spacing.sm },
});
