"""The public pages that the app and the store listings link to."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from keepsong.context import Context
from keepsong.http.dependencies import AppContext
from keepsong.pages.rendering import render_page

router = APIRouter(tags=["legal"], default_response_class=HTMLResponse)


def render_legal_page(context: Context, template_name: str) -> HTMLResponse:
    return render_page(
        template_name,
        operator_name=context.settings.operator_name,
        operator_email=context.settings.operator_email,
    )


@router.get("/terms")
def get_terms_page(context: AppContext) -> HTMLResponse:
    return render_legal_page(context, "terms.html")


@router.get("/privacy")
def get_privacy_page(context: AppContext) -> HTMLResponse:
    return render_legal_page(context, "privacy.html")


@router.get("/delete-account")
def get_account_deletion_page(context: AppContext) -> HTMLResponse:
    return render_legal_page(context, "delete_account.html")
