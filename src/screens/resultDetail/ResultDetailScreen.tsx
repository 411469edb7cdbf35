import { useTranslation } from 'react-i18next';

import { ConfirmSendDialog } from '../../components/ConfirmSendDialog';
import { ReviewCertificateButton } from '../../components/ReviewCertificateButton';
import { PillButton } from '../../components/ui/PillButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextButton } from '../../components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSendButton } from '../../hooks/useSendButton';
import type { RootScreenProps } from '../../navigation/routes';
import { changeCertificateTrust } from '../../store/buttonsSlice';
import { selectButton, selectIsSending, selectResult } from '../../store/selectors';
import { MAX_BAR_FONT_SCALE } from '../../styles/tokens';
import { RequestSection } from './RequestSection';
import { ResponseSection } from './ResponseSection';
import { ResultFacts } from './ResultFacts';
import { ResultSummary } from './ResultSummary';

export function ResultDetailScreen({ navigation, route }: RootScreenProps<'ResultDetail'>) {
  const { buttonId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestSend, confirmation } = useSendButton();
  const button = useAppSelector((state) => selectButton(state, buttonId));
  const lastResult = useAppSelector((state) => selectResult(state, buttonId));
  const isSending = useAppSelector((state) => selectIsSending(state, buttonId));
  if (!button) {
    return null;
  }

  const result = isSending ? undefined : lastResult;
  return (
    <Screen>
      <ScreenHeader title={button.label} onBack={() => navigation.goBack()}>
        <TextButton
          label={t('menu.edit')}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => navigation.navigate('ButtonEditor', { buttonId })}
        />
      </ScreenHeader>
      <ScreenContent>
        <ResultSummary button={button} result={result} isSending={isSending} />
        {result && (
          <>
            <ReviewCertificateButton
              result={result}
              trustedCertificate={button.trustedCertificate}
              onTrust={(change) => dispatch(changeCertificateTrust(change))}
            />
            <ResultFacts result={result} />
          </>
        )}
        <RequestSection button={button} redirectUrl={result?.redirectUrl} />
        {result && result.httpCode !== null && <ResponseSection result={result} />}
      </ScreenContent>
      <ScreenFooter>
        <PillButton
          icon="send"
          label={t(lastResult ? 'details.sendAgain' : 'details.sendNow')}
          isBusy={isSending}
          onPress={() => requestSend(button)}
        />
      </ScreenFooter>
      {confirmation && <ConfirmSendDialog {...confirmation} />}
    </Screen>
  );
}
