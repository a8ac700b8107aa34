import 'react-native-get-random-values'

import App from './App'
import { AppRegistry } from 'react-native'
import React from 'react'
import { name as appName } from './app.json'
import { createNativeDependencies } from './src/native/dependencies'
import { registerCollectionTask } from './src/native/background-collection'
import { registerPressHandlers } from './src/native/notification-presses'

const dependencies = createNativeDependencies()

// Android runs this file for background events without mounting Root.
registerPressHandlers()
registerCollectionTask(dependencies)

const Root = () => <App dependencies={dependencies} />

AppRegistry.registerComponent(appName, () => Root)
