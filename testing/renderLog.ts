import { screen as rendered } from '@testing-library/react-native';

// The flag by which React marks a component that it has rendered.
const PERFORMED_WORK = 1;

let log;

function visit(fiber, screen) {
    for (let node = fiber; node; node = node.sibling) {
        const name = node.type?.displayName ?? node.type?.name ?? node.type?.render?.name ?? node.type?.type?.name;
        const within = /^(Tags|MyTags|Calculator|Keywords|Trends|Menu|History)Screen$/.test(name) ? name : screen;
        const isComponent = node.type && typeof node.type !== 'string';
        if (isComponent && (!node.alternate || node.flags & PERFORMED_WORK)) log[within] = (log[within] ?? 0) + 1;
        // A part that did not change still points at the same children.
        if (node.child !== node.alternate?.child) visit(node.child, within);
    }
}

/** For a Profiler around the app. */
export function noteCommit() {
    if (!log) return;
    let top = rendered.root.unstable_fiber;
    while (top.return) top = top.return;
    visit(top.stateNode.current, 'shell');
}

/** How many components were rendered during a job, by the screen that they are on. */
export async function countRenders(job) {
    log = {};
    await job();
    const counted = log;
    log = undefined;
    return counted;
}
