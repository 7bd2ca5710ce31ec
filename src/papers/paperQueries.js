import { useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { CONTENT_QUERY_OPTIONS, useChunk } from '../content/contentQueries';
import { useMissingByteCount } from '../content/useMissingByteCount';
import { useDependency } from '../dependencies/useDependency';
import { buildPaperChunkId, PAPER_INDEX_CHUNK_ID, PATTERNS_CHUNK_ID } from './paperChunks';
import { selectAttempts } from './resultSlices';
import { groupHistoryBySkill } from './scores';
import { openSitting } from './sittingThunks';

const attachPapers = (patterns, papers) =>
  [...patterns]
    .sort((first, second) => first.order - second.order)
    .map((pattern) => ({
      ...pattern,
      papers: papers
        .filter((paper) => paper.pattern === pattern.id)
        .sort((first, second) => first.number - second.number),
    }))
    .filter((pattern) => pattern.papers.length > 0);

/** A content query whose `data` is the patterns that have papers, each with its index entries as `papers`. */
export const usePatterns = () => {
  const queries = [useChunk(PATTERNS_CHUNK_ID), useChunk(PAPER_INDEX_CHUNK_ID)];
  const [patterns, papers] = queries.map(({ data }) => data);
  const failedQuery = queries.find(({ isError }) => isError);
  return {
    data: useMemo(() => patterns && papers && attachPapers(patterns, papers), [patterns, papers]),
    isError: Boolean(failedQuery),
    error: failedQuery?.error,
    refetch: () => queries.forEach(({ refetch }) => refetch()),
  };
};

/** `patterns` come from usePatterns. */
export const isPaperListed = (patterns, paperId) =>
  patterns.some(({ papers }) => papers.some(({ id }) => id === paperId));

/** Returns a function that gives a paper's download size, or 0 if it is on the phone. */
export const usePaperByteCounts = () => {
  const getMissingByteCount = useMissingByteCount();
  return (paperId) => getMissingByteCount(buildPaperChunkId(paperId));
};

/** The content query of the paper of `result`. `hasChanged` says that it was edited since the sitting began. */
export const useResultPaper = ({ paperId, paperHash }) => {
  const chunkId = buildPaperChunkId(paperId);
  const query = useChunk(chunkId);
  return { query, hasChanged: useDependency('content').getCachedHash(chunkId) !== paperHash };
};

/** Returns a Map from each skill to its scores under `patternIds` before `beforeMs`, oldest first. */
export const useSkillHistory = (patternIds, beforeMs = Infinity) =>
  groupHistoryBySkill(
    useSelector(selectAttempts).filter(
      ({ pattern, completedMs }) => patternIds.includes(pattern) && completedMs < beforeMs,
    ),
  );

/** Opens the practice of {paperId, questionId} once per mount. `data.sittingId` is undefined if it is unpublished. */
export const usePracticeSitting = (target) => {
  const dispatch = useDispatch();
  return useQuery({
    ...CONTENT_QUERY_OPTIONS,
    gcTime: 0,
    queryKey: ['paperPractice', useId(), target],
    queryFn: async () => ({ sittingId: await dispatch(openSitting(target)) }),
  });
};
