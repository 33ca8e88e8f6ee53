/// <reference types="expo/types" />

export const allRoutes = require.context('./app');
