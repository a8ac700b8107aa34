import 'react-native-get-random-values'

import App from './App'
import { AppRegistry } from 'react-native'
import React from 'react'
import { name as appName } from './app.json'
import { createNativeDependencies } from './src/native/dependencies'

const dependencies = createNativeDependencies()

const Root = () => <App dependencies={dependencies} />

AppRegistry.registerComponent(appName, () => Root)
