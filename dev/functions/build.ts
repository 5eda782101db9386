import {buildSync} from 'esbuild';
import {fromRoot} from '../paths';
import {bundleOptions} from './bundleOptions';

buildSync(bundleOptions(fromRoot('functions')));
