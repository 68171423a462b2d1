import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { setConnected } from '@/testing/connection';
import { emit } from '@/testing/device';
import { linkTo } from '@/testing/records';

const TAB_NAMES = ['Tags', 'Calculator', 'Keywords', 'Trends', 'More'];
const CONTROLS = /^(button|tab|radio|checkbox|switch|link)$/;

// Effects run only as an act ends, and each round of them can start timers of its own.
const ROUNDS = 5;
const ROUND_MS = 20;

/** Lets `ms` pass, and then the tenth of a second in which the app comes to rest. */
export async function wait(ms = 0) {
    if (ms) await act(() => jest.advanceTimersByTimeAsync(ms));
    for (let round = 0; round < ROUNDS; round += 1) await act(() => jest.advanceTimersByTimeAsync(ROUND_MS));
}

/** Makes something happen outside the app, and lets the app answer. */
export async function happen(event) {
    await act(async () => void event());
    await wait();
}

export const goOffline = () => happen(() => setConnected(false));
export const goOnline = () => happen(() => setConnected(true));

/** Goes to another app for a while, and comes back. */
export async function switchApps(awayMs = 0) {
    await happen(() => emit('change', 'background'));
    jest.setSystemTime(Date.now() + awayMs);
    await happen(() => emit('change', 'active'));
}

export const control = (name, area) => (area ? within(area) : screen).getByRole(CONTROLS, { name });
export const field = (label) => screen.getByLabelText(label);

export async function tap(name, area) {
    await fireEvent.press(control(name, area));
    await wait();
}

/** Both taps land before the screen is drawn again. */
export async function doubleTap(name, area) {
    const target = control(name, area);
    await act(async () => {
        await fireEvent.press(target);
        await fireEvent.press(target);
    });
    await wait();
}

export async function type(label, text) {
    await fireEvent.changeText(field(label), text);
    await wait();
}

/** Opens a tab, or a screen of the More menu. */
export async function open(name) {
    if (TAB_NAMES.includes(name)) return tap(name);
    await tap('More');
    if (screen.queryByLabelText('Back')) await tap('Back');
    await tap(name);
}

export async function submit(label, text, button) {
    await type(label, text);
    await tap(button);
}

export const extract = (video) => submit('Video link', linkTo(video), 'Extract');
export const search = (term) => submit('Search term', term, 'Search');
export const generate = (keyword) => submit('Keyword', keyword, 'Generate');
export const lookUpChannel = (text) => submit('Channel handle or link', text, 'Look up');

export async function saveEstimate(views, label = '') {
    await type('Label', label);
    await submit('Views', views, 'Save');
}

/** Picks a region in the sheet that the named button opens. */
export async function pickRegion(name, button = /^Region/) {
    await tap(button);
    await submit('Search regions', name, new RegExp(`^${name}`));
}

/** Picks an option in the sheet behind a Category or Length button. */
export async function choose(button, option) {
    await tap(new RegExp(`^${button}`));
    await tap(option);
}

const wordsOf = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(wordsOf));

// A list keeps its cells where they are and moves them to their rows' places.
const offsetOf = (node) => (node ? (node.props.index ?? offsetOf(node.parent)) : 0);

/** The elements with this testID, from the top of the screen down. */
export const all = (testID) => screen.queryAllByTestId(testID).sort((a, b) => offsetOf(a) - offsetOf(b));

/** What each element with this testID reads, its pieces of text joined by ` | `. */
export const texts = (testID) => all(testID).map((element) => wordsOf(element).join(' | '));

/** Taps the row or chip that holds this text. */
export async function tapText(text) {
    await fireEvent.press(screen.getByText(text));
    await wait();
}
