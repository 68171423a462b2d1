// Metro ships all that a library's index re-exports. These parts are never called, so they are bundled empty.
// The phone tests resolve modules through this table too, and fail if the app comes to need one.
const LEFT_OUT = {
    zod: [
        'v4/locales/index',
        'v4/core/compile',
        'v4/core/serialize',
        'v4/classic/deserialize',
        'v4/classic/from-json-schema',
        'v4/core/json-schema-processors',
    ],
    'react-native-reanimated': [
        'src/layoutReanimation/defaultAnimations/index',
        'src/layoutReanimation/defaultTransitions/index',
        'src/screenTransition/index',
        'src/component/PerformanceMonitor',
        'src/hook/useAnimatedSensor',
    ],
    'react-native-gesture-handler': ['src/v3/components/index', 'src/components/Pressable/index'],
    'react-native-svg': ['src/xml', 'src/elements/filters'],
};

const LEFT_OUT_PATHS = Object.entries(LEFT_OUT).flatMap(([name, files]) => files.map((file) => `${name}/${file}`));

/** Whether a resolved file is one of them, in any of its module formats, or is in a folder that is. */
function isLeftOut(path) {
    const [, name = ''] = /.*node_modules\/(.+?)(\.\w+)?$/.exec(path.replaceAll('\\', '/')) ?? [];
    return LEFT_OUT_PATHS.some((leftOut) => `${name}/`.startsWith(`${leftOut}/`));
}

module.exports = { LEFT_OUT_PATHS, isLeftOut };
