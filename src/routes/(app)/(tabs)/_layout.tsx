import { Tabs } from 'expo-router/js-tabs';
import type { FC } from 'react';

import { TabBar } from '@/navigation/tab-bar';

const TabsLayout: FC = () => (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
);

export default TabsLayout;
