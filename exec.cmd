@rem The npm scripts that serve start with "exec", so that no shell stands between npm and the signals it
@rem passes on. Windows has no such command and runs this file instead.
@%*
