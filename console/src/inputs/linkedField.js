import { useEffect, useRef } from 'react';
import { useSearchParams } from 'react-router-dom';

/** Returns the path of the part that a report's link points to, or ''. */
export const useLinkedField = () => useSearchParams()[0].get('field') ?? '';

/** Returns the ref of an element, which scrolls into view if `source` is the linked field. */
export const useScrollToLinkedField = (source) => {
  const elementRef = useRef();
  const isLinked = useLinkedField() === source;
  useEffect(() => {
    if (isLinked) elementRef.current.scrollIntoView({ block: 'center' });
  }, [isLinked]);
  return elementRef;
};
