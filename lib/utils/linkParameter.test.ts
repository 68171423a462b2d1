import { linkParameter } from '@/lib/utils/linkParameter';

const WATCH = 'https://www.youtube.com/watch?feature=share&v=dQw4w9WgXcQ';

test.each([
    [`creator-toolkit://?link=${encodeURIComponent(WATCH)}&from=notes`, WATCH],
    [`?link=${WATCH}`, WATCH],
    ['?link=Watch+this&link=youtu.be%2FdQw4w9WgXcQ', 'Watch this youtu.be/dQw4w9WgXcQ'],
    ['?link=100%', '100%'],
    ['?link=+&other=1', ''],
    ['creator-toolkit://expo-sharing', ''],
])('%s holds "%s"', (address, text) => expect(linkParameter(address)).toBe(text));
