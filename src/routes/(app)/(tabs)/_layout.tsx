import { Tabs } from 'expo-router/js-tabs';
import type { FC } from 'react';

import { TabBar } from '@/navigation/tab-bar';
import { refetchStaleQueries } from '@/queries/client';

const TabsLayout: FC = () => (
    <Tabs
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: refetchStaleQueries }}
        tabBar={(props) => <TabBar {...props} />}
    />
);

export default TabsLayout;
