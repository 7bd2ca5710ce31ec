import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import { selectDrafts, selectLatestDraft } from '../../src/writing/draftsSlice';
import { useModelAnswer } from '../../src/writing/writingQueries';
import Editor from './editor/Editor';

const findDraft = (state, { draftId, answerId, assignment }) => {
  if (draftId) return selectDrafts(state).find(({ id }) => id === draftId);
  const assignmentId = answerId ?? assignment?.id;
  return assignmentId && selectLatestDraft(state, assignmentId);
};

const EditorLoader = ({ params }) => {
  const store = useStore();
  // The editor keeps the text that it opened, whatever a sync brings meanwhile.
  const [draft] = useState(() => findDraft(store.getState(), params));
  const answerId = params.answerId ?? draft?.answerId;
  const { query, answer } = useModelAnswer(answerId);
  const [openedAssignment, setOpenedAssignment] = useState(params.assignment ?? draft?.assignment);
  if (answer && !openedAssignment) setOpenedAssignment(answer);

  if (answerId && !openedAssignment)
    return (
      <Screen header={<Header />}>
        <ContentGate query={query} select={() => answer}>
          {() => null}
        </ContentGate>
      </Screen>
    );
  return (
    <Editor
      initialDraft={draft}
      answerId={answerId}
      assignment={answer ?? openedAssignment ?? {}}
    />
  );
};

/** Its params are those of `buildEditorRoute`. A task opens with its latest draft. */
const WritingEditorScreen = ({ route }) => {
  const switchCount = useSelector((state) => state.owner.switchCount);
  return <EditorLoader key={switchCount} params={route.params ?? {}} />;
};

export default WritingEditorScreen;
