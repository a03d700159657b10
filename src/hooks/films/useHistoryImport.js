import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { deleteImport, fetchLastImport, sendExport } from '../../api/historyImport';
import { useApi } from '../../context/AccountContext';
import { useSwipeQueue, useSwipeRecorder } from '../../context/SwipeQueueContext';
import { chooseExportFile } from '../../services/chooseExportFile';
import { showToast } from '../../services/toasts';

const LAST_IMPORT_KEY = ['lastImport'];

/** A mutation that changes many films on the server. `getLastImport` updates the cached one. */
function useFilmsMutation(sendRequest, getLastImport) {
  const queue = useSwipeQueue();
  const recorder = useSwipeRecorder();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => queue.flush().then(() => sendRequest(input)),
    onSuccess(response) {
      queryClient.setQueryData(LAST_IMPORT_KEY, (data) => ({
        lastImport: getLastImport(response, data?.lastImport),
      }));
      recorder.resetFilmStates();
    },
    // The request may have succeeded and lost its response.
    onError: () => void queryClient.invalidateQueries(),
    meta: { showsErrorInline: true },
  });
}

/** `query` has the last import. `uploadSummary` describes the file that was just sent, if any. */
export function useHistoryImport() {
  const api = useApi();
  const query = useQuery({ queryKey: LAST_IMPORT_KEY, queryFn: () => fetchLastImport(api) });
  const [uploadProgress, setUploadProgress] = useState(0);

  const upload = useFilmsMutation(
    (file) => sendExport(api, file, setUploadProgress),
    (summary, lastImport) => (summary.id ? summary : lastImport),
  );
  const undo = useFilmsMutation(
    (importId) => deleteImport(api, importId),
    () => null,
  );
  const selection = useMutation({
    mutationFn: chooseExportFile,
    onSuccess(file) {
      if (!file) return;
      undo.reset();
      setUploadProgress(0);
      upload.mutate(file);
    },
    meta: { showsErrorInline: true },
  });

  function undoImport(importId) {
    selection.reset();
    upload.reset();
    undo.mutate(importId, { onSuccess: () => showToast('Import undone') });
  }

  return {
    query,
    uploadSummary: upload.data,
    chooseFile: () => selection.mutate(),
    isImporting: upload.isPending,
    uploadProgress,
    undoImport,
    isUndoing: undo.isPending,
    error: selection.error ?? upload.error ?? undo.error,
  };
}
