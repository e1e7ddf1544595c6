import { getDevServerEnvironment, runPythonModule } from './serverEnvironment';

runPythonModule(
  ['celery', '-A', 'dev.worker', 'worker', '--beat', '--loglevel', 'INFO'],
  getDevServerEnvironment(),
);
