import { createStore } from 'zustand';
import { createMemoryWidget, type HomeScreen } from '../stand-ins/memory-widget';

export const homeScreen = createStore<HomeScreen>(() => ({ timeline: [] }));
export const widget = createMemoryWidget(homeScreen);
