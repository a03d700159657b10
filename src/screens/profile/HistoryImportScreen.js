import FileUp from 'lucide-react-native/icons/file-up';
import ExportGuide from '../../components/historyImport/ExportGuide';
import ImportIntro from '../../components/historyImport/ImportIntro';
import ImportProgress from '../../components/historyImport/ImportProgress';
import ImportSummary from '../../components/historyImport/ImportSummary';
import NotFoundList from '../../components/historyImport/NotFoundList';
import UndoImportButton from '../../components/historyImport/UndoImportButton';
import Screen from '../../components/layout/Screen';
import QueryView from '../../components/states/QueryView';
import Button from '../../components/ui/Button';
import InlineError from '../../components/ui/InlineError';
import { useHistoryImport } from '../../hooks/films/useHistoryImport';
import { useIsOnline } from '../../hooks/useIsOnline';

export default function HistoryImportScreen() {
  const {
    query,
    uploadSummary,
    chooseFile,
    isImporting,
    uploadProgress,
    undoImport,
    isUndoing,
    error,
  } = useHistoryImport();
  const summary = uploadSummary ?? query.data?.lastImport;
  const isOnline = useIsOnline();

  function renderContent({ lastImport }) {
    if (isImporting) return <ImportProgress uploadProgress={uploadProgress} />;
    if (!summary) return <ImportIntro />;
    return (
      <NotFoundList summary={summary}>
        <ImportSummary summary={summary} />
        {lastImport && (
          <UndoImportButton lastImport={lastImport} isLoading={isUndoing} onUndo={undoImport} />
        )}
        {!uploadSummary && <ExportGuide title="Get another file" />}
      </NotFoundList>
    );
  }

  return (
    <Screen
      title="Bring your films"
      scrolls={!summary}
      footer={
        query.data && (
          <>
            <InlineError message={error?.message} />
            <Button
              label={summary ? 'Choose another file' : 'Choose a file'}
              icon={FileUp}
              disabled={!isOnline || isImporting || isUndoing}
              onPress={chooseFile}
            />
          </>
        )
      }
    >
      <QueryView query={query} subject="your last import">
        {renderContent}
      </QueryView>
    </Screen>
  );
}
