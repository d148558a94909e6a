import { useEffect, useState } from 'react';
import type { Tool } from '../Tool';

/** A screen's own tool. It starts on `firstRequest`, if given, and stops when the screen closes. */
export function useTool<Request, Report>(
  create: () => Tool<Request, Report>,
  firstRequest?: Request,
): Tool<Request, Report> {
  const [tool] = useState(create);
  const [request] = useState(firstRequest);
  useEffect(() => {
    if (request) void tool.start(request);
    return () => tool.stop();
  }, [tool, request]);
  return tool;
}
