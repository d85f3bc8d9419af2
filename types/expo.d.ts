// Declares require.context. The generated expo-env.d.ts does too, but a fresh clone does not have it yet.
/// <reference types="expo/types" />
