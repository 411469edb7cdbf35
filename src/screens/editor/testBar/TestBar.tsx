import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmSendDialog } from '../../../components/ConfirmSendDialog';
import { StatusLabel } from '../../../components/StatusLabel';
import { AppText } from '../../../components/ui/AppText';
import { PillButton } from '../../../components/ui/PillButton';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import type { ButtonFields } from '../../../models/ActionButton';
import { getButtonStatus } from '../../../models/buttonStatus';
import { MAX_BAR_FONT_SCALE, spacingScale } from '../../../styles/tokens';
import { useDraftForm, useEditor } from '../EditorContext';
import { useDraftCertificate } from '../useDraftCertificate';
import { useRevealError } from '../useRevealError';
import { parseTestFields } from './parseTestFields';
import { TestOutcome } from './TestOutcome';
import { useCurrentTest } from './useCurrentTest';

export function TestBar() {
  const { t } = useTranslation();
  const form = useDraftForm();
  const { isSending, sendTest } = useEditor().testRun;
  const { trustedCertificate } = useDraftCertificate();
  const revealFirstError = useRevealError();
  const test = useCurrentTest();
  const result = test?.isStatusCurrent ? test.result : undefined;
  const [unconfirmedFields, setUnconfirmedFields] = useState<ButtonFields | null>(null);

  async function requestTest() {
    const parsedFields = parseTestFields(form.getValues(), t('editor.newTitle'));
    if (!parsedFields) {
      await form.trigger();
      form.clearErrors('label');
      revealFirstError();
      return;
    }
    Keyboard.dismiss();
    const fields = { ...parsedFields, trustedCertificate };
    if (fields.confirmBeforeSend) {
      setUnconfirmedFields(fields);
    } else {
      await sendTest(fields);
    }
  }

  return (
    <ScreenFooter>
      {test && <TestOutcome {...test} />}
      <View style={styles.row}>
        <View style={styles.status}>
          {result || isSending ? (
            <StatusLabel isLarge status={getButtonStatus(result, isSending)} />
          ) : (
            <AppText
              variant="subtext"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.hint}
            >
              {t('editor.testHint')}
            </AppText>
          )}
          {result && (
            <AppText variant="subtext" color="secondaryText">
              {t('common.milliseconds', { value: result.durationMs })}
            </AppText>
          )}
        </View>
        <PillButton
          variant="outlined"
          icon="play"
          label={t('editor.test')}
          isDisabled={isSending}
          onPress={requestTest}
        />
      </View>
      {unconfirmedFields && (
        <ConfirmSendDialog
          button={unconfirmedFields}
          onConfirm={() => sendTest(unconfirmedFields)}
          onClose={() => setUnconfirmedFields(null)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacingScale.sm,
  },
  hint: { flex: 1 },
});
