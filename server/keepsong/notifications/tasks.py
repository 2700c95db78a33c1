from keepsong.context import TaskTable
from keepsong.notifications.jobs import SEND_READY_NOTICE
from keepsong.notifications.service import send_ready_notice

TASKS: TaskTable = {SEND_READY_NOTICE: send_ready_notice}
