import { Profiler } from 'react';

const commitCounts = new Map();

function recordCommit(id) {
  commitCounts.set(id, (commitCounts.get(id) ?? 0) + 1);
}

/** Returns the module's exports with each of componentNames wrapped in a React Profiler. */
export function profileComponents(modulePath, componentNames) {
  const moduleExports = { ...jest.requireActual(modulePath) };
  for (const name of componentNames) {
    const Component = moduleExports[name];
    moduleExports[name] = (props) => (
      <Profiler id={name} onRender={recordCommit}>
        <Component {...props} />
      </Profiler>
    );
  }
  return moduleExports;
}

/** Returns the commits during action by component name. A component that never mounted has no entry. */
export async function countCommits(action) {
  for (const id of commitCounts.keys()) commitCounts.set(id, 0);
  await action();
  return Object.fromEntries(commitCounts);
}
