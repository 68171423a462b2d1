import { act, fireEvent, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, processColor, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { PALETTE } from '@/config/palette';
import { launchApp } from '@/testing/launchApp';
import { BREAD } from '@/testing/records';
import { control, extract, open, search, tap } from '@/testing/user';

// Elsewhere `className` does nothing. Here the stylesheet is compiled as Metro compiles it for a phone.
beforeAll(() => {
    // The runtime registers every component of React Native, the deprecated ones too.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.requireActual('react-native-css-interop/dist/runtime/components');
    const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
        env: { ...process.env, NATIVEWIND_OS: Platform.OS },
        stdio: 'pipe',
    });
    const { cssToReactNativeRuntimeOptions } = jest.requireActual('nativewind/dist/metro/common');
    injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
});

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const expectColour = (actual, expected) => expect(processColor(actual)).toBe(processColor(expected));

test('a phone draws the palette in both themes, full-size targets, and a pressed look', async () => {
    await launchApp();
    await extract(BREAD);
    expectColour(styleOf(control('Copy all tags')).backgroundColor, PALETTE.light.orange);
    expectColour(styleOf(screen.getByText('3 tags')).color, PALETTE.light.ink);
    expect(styleOf(screen.getByText('3 tags'))).toMatchObject({ fontSize: 18, fontFamily: 'Nunito_800ExtraBold' });
    for (const name of ['Paste', 'Sourdough', 'Refresh', 'Crumb Kitchen', /^My tags/])
        expect(styleOf(control(name)).minHeight).toBe(44);

    await act(() => fireEvent(control('Paste'), 'pressIn'));
    expect(styleOf(control('Paste')).opacity).toBeCloseTo(0.7);

    await open('Settings');
    await tap('Dark');
    await open('Tags');
    expectColour(styleOf(screen.getByText('3 tags')).color, PALETTE.dark.ink);
});

test('Search is the one strong action in Keywords, and Make hashtags is quiet', async () => {
    await launchApp('Keywords');
    await search('bread');
    expectColour(styleOf(control('Search')).backgroundColor, PALETTE.light.orange);
    for (const label of screen.getAllByText('Make hashtags')) expectColour(styleOf(label).color, PALETTE.light.muted);
});
