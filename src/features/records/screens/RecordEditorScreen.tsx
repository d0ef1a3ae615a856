import type { ReactElement } from 'react';

import type { MainScreenProps, MainStackParams } from '../../../shared/navigation/routes';
import { BlockedEditor } from '../components/editor/BlockedEditor';
import { RecordEditor } from '../components/editor/RecordEditor';
import { useEditorSession } from '../hooks/useEditorSession';

function EditorContent({ params }: { params: MainStackParams['RecordEditor'] }): ReactElement {
  const { recordId, session, reloadCount, reloadSession } = useEditorSession(params);
  if (session.status === 'blocked') {
    return <BlockedEditor {...session} recordId={recordId} onReload={reloadSession} />;
  }
  return <RecordEditor key={reloadCount} {...session} onReload={reloadSession} />;
}

export function RecordEditorScreen({ route }: MainScreenProps<'RecordEditor'>): ReactElement {
  // Navigating to the screen that is already on top only replaces its parameters.
  return <EditorContent key={JSON.stringify(route.params)} params={route.params} />;
}
