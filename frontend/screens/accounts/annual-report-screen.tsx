import { useTranslation } from 'react-i18next';
import { useAccounts } from '@/api/accounts';
import { useStoredFile } from '@/api/files';
import { FileViewer } from '@/components/files/file-viewer';
import { ShareButton } from '@/components/files/share-button';
import { ActionBar, Body } from '@/components/ui/body';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useParams } from '@/navigation/section';

export function AnnualReportScreen() {
  const { t } = useTranslation('accounts');
  const year = Number(useParams<'AnnualReport'>().year);
  const query = useAccounts(year);
  const path = query.data?.report_path ?? undefined;
  const stored = useStoredFile(path);
  const title = t('report', { year });
  return (
    <Screen title={title}>
      {path ? (
        <>
          <FileViewer source={stored} label={title} className="m-4 flex-1" />
          <ActionBar>
            <ShareButton file={stored.data?.file} />
          </ActionBar>
        </>
      ) : (
        <Body>
          <Loaded query={query}>{() => <EmptyState icon="file-text" title={t('noReport')} />}</Loaded>
        </Body>
      )}
    </Screen>
  );
}
