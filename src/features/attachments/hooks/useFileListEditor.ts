import { useLayoutEffect, useRef } from 'react';

import type { AttachedFile } from '../../../shared/domain/models';

export interface FileListProps {
  files: AttachedFile[];
  /** Receives the whole list. Each picked file is reported as soon as it is stored. */
  onChange: (files: AttachedFile[]) => void;
}

interface FileListEditor {
  appendFile: (file: AttachedFile) => void;
  removeFile: (id: string) => void;
  setCaption: (id: string, caption: string) => void;
}

/** Applies each edit to the latest list, because an import outlives the render that started it. */
export function useFileListEditor({ files, onChange }: FileListProps): FileListEditor {
  const latest = useRef({ files, onChange });
  useLayoutEffect(() => {
    latest.current = { files, onChange };
  }, [files, onChange]);

  const setFiles = (nextFiles: AttachedFile[]): void => {
    latest.current.files = nextFiles;
    latest.current.onChange(nextFiles);
  };

  return {
    appendFile: file => setFiles([...latest.current.files, file]),
    removeFile: id => setFiles(latest.current.files.filter(file => file.id !== id)),
    setCaption: (id, caption) =>
      setFiles(latest.current.files.map(file => (file.id === id ? { ...file, caption } : file))),
  };
}
