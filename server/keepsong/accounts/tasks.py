from keepsong.context import TaskTable

TASKS: TaskTable = {}
