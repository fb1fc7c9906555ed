import type { ProjectDocument } from '@swardline/core';
import { useEffect, useRef, useState } from 'react';
import { usePorts } from '../../device/PortsContext';
import { DOCUMENTS_VALUE, downloadDocument, getDocumentPath } from '../../sync/documents';
import { getErrorMessage, rethrowWithMessage } from '../UserFacingError';
import { useLocalValue } from './useLocalValue';
import { useProjectStore } from './useProject';

/** Returns null until the project's document list has synced once. */
export function useDocuments(): readonly ProjectDocument[] | null {
  return useLocalValue(DOCUMENTS_VALUE);
}

/** `downloadFraction` runs from 0 to 1, and is null when no download is running. */
export function useDocumentFile(document: ProjectDocument) {
  const project = useProjectStore();
  const { files, opener } = usePorts();
  const path = getDocumentPath(project, document);
  const [isCached, setIsCached] = useState(false);
  const [downloadFraction, setDownloadFraction] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isMounted = useRef(false);
  const isOpening = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    files.getFileUri(path).then(
      (uri) => setIsCached(uri !== null),
      () => setIsCached(false),
    );
    return () => {
      isMounted.current = false;
    };
  }, [files, path]);

  async function downloadFile() {
    if (!isCached) setDownloadFraction(0);
    await downloadDocument(project, document, setDownloadFraction)
      .catch(rethrowWithMessage('Could not download. Check your connection and try again.'))
      .finally(() => setDownloadFraction(null));
    setIsCached(true);
  }

  /** Downloads the file if necessary. Never rejects: a failure sets `errorMessage`. */
  async function openDocument() {
    if (isOpening.current) return;
    isOpening.current = true;
    setErrorMessage(null);
    try {
      await downloadFile();
      if (!isMounted.current) return;
      await opener
        .openFile(path, document.mimeType)
        .catch(rethrowWithMessage('No app on this phone can open this file.'));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isOpening.current = false;
    }
  }

  return { isCached, downloadFraction, errorMessage, openDocument };
}
