import { useEffect, useState, type ReactElement } from 'react';

import { InvitationLinkForm } from './InvitationLinkForm';
import { JoinForm } from './JoinForm';
import { NoticeScreen, SharingUnavailableScreen } from './NoticeScreen';
import { useShowHome } from './useSharingActions';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/StackScreen';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { openInvitation, type InvitationResult } from '../../sync/joinList';

interface InvitationViewProps {
  text: string;
  onChangeLink: () => void;
}

function InvitationView({ text, onChangeLink }: InvitationViewProps): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const showHome = useShowHome();
  // `null` while loading; resetting it loads again.
  const [result, setResult] = useState<InvitationResult | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (!isLoading) return;
    void runCommand((context) => openInvitation(context, text)).then((outcome) =>
      setResult(outcome.isSuccess ? outcome.value : { status: 'failed', failure: 'serverError' }),
    );
  }, [isLoading, runCommand, text]);

  switch (result?.status) {
    case undefined:
      return (
        <StackScreen>
          <LoadingState message={t('sharing.join.loading')} />
        </StackScreen>
      );
    case 'ready':
      return <JoinForm preview={result.preview} />;
    case 'alreadyJoined':
      return (
        <NoticeScreen
          icon="checkmark-done-outline"
          title={t('sharing.join.alreadyJoinedTitle')}
          message={t('sharing.join.alreadyJoinedMessage')}
          action={{ label: t('sharing.join.showList'), onPress: () => showHome(result.listId) }}
        />
      );
    case 'failed':
      return (
        <NoticeScreen
          icon="cloud-offline-outline"
          title={t('sharing.join.failedTitle')}
          message={t(`sharing.failures.${result.failure}`)}
          action={{ label: t('common.tryAgain'), onPress: () => setResult(null) }}
        />
      );
    case 'invalid':
    case 'revoked':
      return (
        <NoticeScreen
          icon={result.status === 'invalid' ? 'unlink-outline' : 'person-remove-outline'}
          title={t(`sharing.join.${result.status}Title`)}
          message={t(`sharing.join.${result.status}Message`)}
          action={{ label: t('sharing.join.otherLink'), onPress: onChangeLink }}
        />
      );
  }
}

export function JoinListScreen({ route, navigation }: ScreenProps<'JoinList'>): ReactElement {
  const { shareApi } = useServices();
  const text = route.params?.invitationUrl;
  const setText = (invitationUrl: string): void => navigation.setParams({ invitationUrl });

  if (shareApi.serverUrl === null) return <SharingUnavailableScreen />;
  if (!text) return <InvitationLinkForm onSubmit={setText} />;
  return <InvitationView key={text} text={text} onChangeLink={() => setText('')} />;
}
