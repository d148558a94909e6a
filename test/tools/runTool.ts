/** Runs a tool to its end in fake time, and gives it back. */
export async function runTool(home, tool, request) {
  await home.clock.finish(tool.start(request));
  return tool;
}

export function portsProbed(home) {
  return new Set(home.engine.sent.filter(({ kind }) => kind === 'tcp').map(({ port }) => port));
}
