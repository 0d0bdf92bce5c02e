import { ExpoRoot } from 'expo-router';
import type { FC } from 'react';

const routeContext = require.context('../../src/routes');

export const DevRoot: FC = () => <ExpoRoot context={routeContext} />;
