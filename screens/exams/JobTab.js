import { useChunk } from '../../src/content/contentQueries';
import { PATTERNS_CHUNK_ID } from '../../src/papers/paperChunks';
import ContentGate from '../../src/ui/ContentGate';
import JobExamsPanel from './job/JobExamsPanel';
import QuickTests from './QuickTests';

const listJobPatterns = (patterns) =>
  patterns.filter(({ exam }) => exam === 'job').sort((first, second) => first.order - second.order);

/** The hub's tab for job exams. */
const JobTab = () => (
  <>
    <ContentGate query={useChunk(PATTERNS_CHUNK_ID)} select={listJobPatterns}>
      {(patterns) => <JobExamsPanel patterns={patterns} />}
    </ContentGate>
    <QuickTests examName="job" />
  </>
);

export default JobTab;
