from keepsong.context import TaskTable
from keepsong.notifications.jobs import SEND_READY_NOTICE, SEND_READY_PUSH
from keepsong.notifications.service import send_ready_notice, send_ready_push

TASKS: TaskTable = {SEND_READY_NOTICE: send_ready_notice, SEND_READY_PUSH: send_ready_push}
